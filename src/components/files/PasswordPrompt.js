import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import { Button } from '../Button';
import { Input } from '../Input';
import { Column, Row } from '../layout';
import { Text } from '../Text';

/** Asks for a PDF's password. `wasWrong` says that one has been tried. */
export function PasswordPrompt({ wasWrong, onGive }) {
  const [password, setPassword] = useState('');
  const give = () => password && onGive(password);
  return (
    <Column gap="sm" style={styles.prompt}>
      <Text variant="strong">This PDF needs a password</Text>
      <Row>
        <Input
          label="PDF password"
          value={password}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          invalid={wasWrong}
          onChangeText={setPassword}
          onSubmitEditing={give}
          frameStyle={styles.box}
        />
        <Button label="Open" onPress={give} />
      </Row>
      {wasWrong && (
        <Text variant="small" tone="danger" role="alert">
          That is not its password.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    padding: space.md,
  },
  box: { flex: 1 },
});
