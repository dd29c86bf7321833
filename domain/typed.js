/** Typed or pasted text without invisible marks, and with plain digits, dashes and apostrophes. */
export const plainText = (text) =>
  String(text ?? '')
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[！-～ﬀ-ﬆ]/g, (form) => form.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’ʼ´]/g, "'");
