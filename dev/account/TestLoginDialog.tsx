import { useState, type ReactNode } from 'react';

import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { ConfirmDialog } from '../../src/components/Dialog';
import { TextField } from '../../src/components/TextField';

const PRESET_SUBJECTS = ['user-a', 'user-b', 'user-c'];

interface TestLoginDialogProps {
  /** Receives null when the user cancels. */
  onClose: (subject: string | null) => void;
}

export function TestLoginDialog({ onClose }: TestLoginDialogProps): ReactNode {
  const [subject, setSubject] = useState('');
  const [error, setError] = useState<string>();

  function submitSubject(): void {
    if (subject.trim()) {
      onClose(subject.trim());
    } else {
      setError('Enter a login, or pick one above');
    }
  }

  return (
    <ConfirmDialog
      title="Test login"
      message="Development only. Each login is its own account on the dev server."
      confirmLabel="Continue"
      onConfirm={submitSubject}
      onDismiss={() => onClose(null)}
    >
      <ButtonRow>
        {PRESET_SUBJECTS.map((preset) => (
          <Button
            key={preset}
            label={preset}
            tone="tonal"
            size="compact"
            onPress={() => onClose(preset)}
          />
        ))}
      </ButtonRow>
      <TextField
        label="Another login"
        value={subject}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setSubject}
        onSubmitEditing={submitSubject}
      />
    </ConfirmDialog>
  );
}
