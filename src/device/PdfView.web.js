import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PDF_LOCKED } from '@/domain/files';
import { drawPage, loadPdf } from './pdf.web';
import { ZoomFrame } from './ZoomFrame.web';

const WIDEST_CANVAS = 3000;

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
      const width = Math.min(WIDEST_CANVAS, element.clientWidth * Math.max(1.5, devicePixelRatio));
      const canvas = await drawPage(pdf, number, width);
      if (!wanted) return;
      canvas.style.cssText = 'display: block; width: 100%';
      setAspectRatio(canvas.width / canvas.height);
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

export function PdfView({ uri, password, label, zoom, onDrawn, onLocked, onError }) {
  const [pdf, setPdf] = useState();
  const fail = useEffectEvent((error) => (error.reason === PDF_LOCKED ? onLocked() : onError()));
  useEffect(() => {
    const opening = loadPdf(uri, password).catch((error) => void fail(error));
    opening.then(setPdf);
    return () => void opening.then((opened) => opened?.destroy());
  }, [uri, password]);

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
