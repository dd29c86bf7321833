import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ZoomFrame } from './ZoomFrame.web';

const FOLDER = '/vendor/pdf/';
const WIDEST_CANVAS = 3000;

async function openPdf(uri) {
  const pdfjs = await import(/* @metro-ignore */ `${FOLDER}pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}pdf.worker.min.mjs`;
  const data = await (await fetch(uri)).arrayBuffer();
  return pdfjs.getDocument({ data, isEvalSupported: false, standardFontDataUrl: `${FOLDER}standard_fonts/` })
    .promise;
}

// A manual may run to hundreds of pages, so only those in view hold a picture.
function PdfPage({ pdf, number, label, zoom, onDrawn, onError }) {
  const holder = useRef();
  const [inView, setInView] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(Math.SQRT1_2);
  const succeed = useEffectEvent(onDrawn);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setInView(entries.at(-1).isIntersecting));
    observer.observe(holder.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const element = holder.current;
    if (!inView) return element.replaceChildren();
    let wanted = true;
    async function draw() {
      const page = await pdf.getPage(number);
      const width = Math.min(WIDEST_CANVAS, element.clientWidth * Math.max(1.5, devicePixelRatio));
      const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
      const canvas = Object.assign(document.createElement('canvas'), { width, height: viewport.height });
      canvas.style.cssText = 'display: block; width: 100%';
      await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
      if (!wanted) return;
      setAspectRatio(width / viewport.height);
      element.replaceChildren(canvas);
      succeed();
    }
    draw().catch(() => wanted && fail());
    return () => {
      wanted = false;
    };
  }, [pdf, number, inView, zoom]);

  return (
    <div
      ref={holder}
      role="img"
      aria-label={`${label}, page ${number} of ${pdf.numPages}`}
      style={{ width: `${zoom * 100}%`, aspectRatio, marginBottom: 8 }}
    />
  );
}

export function PdfView({ uri, label, zoom, onDrawn, onError }) {
  const [pdf, setPdf] = useState();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const opening = openPdf(uri).catch(() => void fail());
    opening.then(setPdf);
    return () => void opening.then((opened) => opened?.destroy());
  }, [uri]);

  return (
    <ZoomFrame label={label} zoom={zoom}>
      {Array.from({ length: pdf?.numPages ?? 0 }, (_, index) => (
        <PdfPage
          key={index}
          pdf={pdf}
          number={index + 1}
          label={label}
          zoom={zoom}
          onDrawn={onDrawn}
          onError={onError}
        />
      ))}
    </ZoomFrame>
  );
}
