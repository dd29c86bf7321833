/** Typed or pasted text without invisible marks, and with plain digits, dashes and apostrophes. */
export const plainText = (text) =>
  String(text ?? '')
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[！-～ﬀ-ﬆ]/g, (form) => form.normalize('NFKC'))
    // Arabic and Persian digits.
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’ʼ´]/g, "'");
