import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import { useBackButton } from '@/src/device/backButton';
import { useCovered } from './stack';

export const LayerHost = ({ children }) => children;

export const AboveLayers = ({ children }) =>
  createPortal(
    <div style={{ position: 'fixed', inset: '0 0 auto', zIndex: 10000 }}>{children}</div>,
    document.body,
  );

/** Covers the app, and any earlier layer, until it is unmounted. Escape and Back ask it to close. */
export function Layer({ label, onClose, children }) {
  const covered = useCovered();
  useBackButton(onClose);
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus();
    },
    [opener],
  );

  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
