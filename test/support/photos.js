/** A picture of a sheet of paper with these lines on it, as a file that a file chooser takes. */
export async function photoOf(page, lines) {
  const base64 = await page.evaluate((rows) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = '#F4F1E8';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(pen, { fillStyle: '#222222', font: '56px IBMPlexSans-Regular' });
    rows.forEach((row, index) => pen.fillText(row, 120, 200 + index * 110));
    return canvas.toDataURL('image/png').split(',')[1];
  }, lines);
  return { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

/** Presses a control that opens the file chooser, and answers it. */
export async function chooseFile(control, file) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(file);
}
