let frame;

/** Opens the browser's print dialog, which also saves a PDF. On the web, expo-print would ignore the HTML. */
export function printPage({ name, html }) {
  // The last frame stays until now, since some browsers print after `print()` has returned.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    title: name,
    srcdoc: html,
    sandbox: 'allow-modals allow-same-origin',
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = ({ target }) => resolve(target.contentWindow.print());
    document.body.append(frame);
  });
}
