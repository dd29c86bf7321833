import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { HAS_CAMERA } from '@/src/device/camera';
import { Picture } from '@/src/device/Picture';
import { useAttach, useFile } from '@/src/hooks/files';
import { TOUCH, colours, dimmed, radius, space } from '@/src/theme';
import { IconButton } from '../Button';
import { FileSheet } from '../files/FileView';
import { useFilePicker } from '../files/useFilePicker';
import { Icon } from '../Icon';
import { inputFrame } from '../Input';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useField, useSubmit } from './Form';

function Thumbnail({ path }) {
  const { uri } = useFile(path);
  return uri ? (
    <Picture uri={uri} alt="" aria-hidden style={styles.thumbnail} />
  ) : (
    <Icon name="image-outline" size={24} />
  );
}

/** A file as one line that opens it. `children` are buttons at its end. It takes a FileView's props too. */
export function Attachment({ path, title, children, ...view }) {
  const [open, setOpen] = useState(false);
  return (
    <Row gap="none" style={[inputFrame, styles.frame]}>
      <Touchable
        label={`View ${title}`}
        onPress={() => setOpen(true)}
        style={styles.opener}
        hoverStyle={null}
      >
        {path.endsWith('.pdf') ? <Icon name="document-text-outline" size={24} /> : <Thumbnail path={path} />}
        <Text grow lines={2}>
          {title}
        </Text>
      </Touchable>
      {children}
      {open && <FileSheet path={path} title={title} {...view} onClose={() => setOpen(false)} />}
    </Row>
  );
}

/** Opens a `picker`, and holds the form's save back while that prepares a file. With no `label` it only does the latter. */
export function AttachButton({ picker, label, pdf, invalid }) {
  const { setWaiting } = useSubmit();
  const busy = Boolean(picker.busy);
  useEffect(() => {
    setWaiting(busy);
    return () => setWaiting(false);
  }, [busy, setWaiting]);
  return (
    label && (
      <Touchable
        onPress={picker.open}
        disabled={busy}
        style={[inputFrame, styles.frame, styles.empty, invalid && styles.invalid]}
      >
        <Icon name={pdf && !HAS_CAMERA ? 'attach-outline' : 'camera-outline'} size={20} />
        <Text tone="secondary">{busy ? 'Preparing the file' : label}</Text>
      </Touchable>
    )
  );
}

/**
 * Holds the path of a photo of the record `table`/`recordId`: with `pdf` perhaps a PDF, with `office` a Word or Excel file.
 * With `multiple` it holds a list of paths, which it shows by their `titles`.
 */
export function FileField({
  name,
  label,
  addLabel = `Add ${label.toLowerCase()}`,
  hint,
  table,
  recordId,
  pdf,
  office,
  maxSide,
  multiple,
  titles,
  onPick,
}) {
  const { value, onChange, error } = useField(name);
  const { resumed } = useSubmit();
  const attach = useAttach();
  const paths = [value || []].flat();
  const picker = useFilePicker({
    pdf,
    office,
    maxSide,
    resumed,
    async onPick(file) {
      const path = await attach(table, recordId, file);
      onChange(multiple ? [...paths, path] : path);
      onPick?.(file, path);
    },
  });

  return (
    <Field hint={hint} error={picker.error ?? error}>
      {paths.map((path, index) => {
        const title = multiple ? titles[index] : label;
        return (
          <Attachment key={path} path={path} title={title}>
            {!multiple && (
              <IconButton icon="camera-reverse-outline" label={`Replace ${title}`} onPress={picker.open} />
            )}
            <IconButton
              icon="trash-outline"
              label={`Remove ${title}`}
              onPress={() => onChange(multiple ? paths.filter((other) => other !== path) : '')}
            />
          </Attachment>
        );
      })}
      <AttachButton
        picker={picker}
        label={(multiple || paths.length === 0) && addLabel}
        pdf={pdf}
        invalid={error}
      />
      {picker.sheet}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 56 },
  empty: { justifyContent: 'center', borderStyle: 'dashed', paddingRight: space.md },
  invalid: { borderColor: colours.danger },
  opener: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { ...dimmed, width: 40, height: 40, borderRadius: radius.tag },
});
