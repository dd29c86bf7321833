import { useAskBeforeLeaving } from '@/src/device/leaving';
import { useOffice } from '@/src/hooks/layout';
import { IconButton } from '../Button';
import { ErrorBoundary } from '../ErrorBoundary';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { BottomPanel } from './BottomPanel';
import { confirm } from './confirm';
import { Dialog } from './Dialog';
import { Layer } from './Layer';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/**
 * Open while mounted: a bottom sheet on a phone, a dialog in the office. With `unsaved` it asks before it
 * closes. `fill` takes the whole height and does not scroll. `provide` wraps it in the caller's own contexts.
 */
export function Sheet({
  overline,
  title,
  footer,
  wide,
  fill,
  unsaved,
  provide = (sheet) => sheet,
  onClose,
  children,
}) {
  const Frame = useOffice() ? Dialog : BottomPanel;
  useAskBeforeLeaving(unsaved);

  function close() {
    if (unsaved) confirm(DISCARD).then((agreed) => agreed && onClose());
    else onClose();
  }

  return (
    <Layer label={title} onClose={close}>
      {provide(
        <Frame
          header={<SheetTitle overline={overline} title={title} onClose={close} />}
          footer={footer}
          width={wide ? 960 : 520}
          fill={fill}
          held={unsaved}
          onClose={close}
        >
          <ErrorBoundary>{children}</ErrorBoundary>
        </Frame>,
      )}
    </Layer>
  );
}

const LONG_TITLE = 50;

export function SheetTitle({ overline, title, onClose }) {
  const long = title.length > LONG_TITLE;
  return (
    <Row>
      <Column grow gap="none">
        {overline ? (
          <Text variant="overline" lines={1}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={long ? 'heading' : 'title'}
          role="heading"
          aria-level={2}
          lines={5}
          style={!long && { fontSize: 22 }}
        >
          {title}
        </Text>
      </Column>
      <IconButton icon="close" label="Close" onPress={onClose} style={{ marginRight: -10 }} />
    </Row>
  );
}
