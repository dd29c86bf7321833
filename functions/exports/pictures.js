import sharp from 'sharp';

/** Receipts are stored as WebP, which neither a PDF nor most accounting programs take. */
export const asJpeg = (bytes, quality = 80) =>
  sharp(bytes).rotate().flatten({ background: 'white' }).jpeg({ quality }).toBuffer();

export const asPdfImage = async (bytes, quality = 45) =>
  `data:image/jpeg;base64,${(await asJpeg(bytes, quality)).toString('base64')}`;
