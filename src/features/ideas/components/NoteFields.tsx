import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../shared/domain/limits';
import { TextField } from '../../../shared/forms';
import { Card } from '../../../shared/ui';

/** The title and the body, on one card like a sheet of paper. */
export function NoteFields({
  shouldFocusTitle,
}: {
  shouldFocusTitle: boolean;
}) {
  const { t } = useTranslation();
  const bodyRef = useRef<TextInput>(null);
  return (
    <Card style={styles.card}>
      <TextField
        isBare
        name="title"
        variant="heading"
        label={t('forms.title')}
        placeholder={t('forms.title')}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={shouldFocusTitle}
        // A long title wraps, and Return still moves to the body.
        multiline
        submitBehavior="submit"
        returnKeyType="next"
        onSubmitEditing={() => bodyRef.current?.focus()}
        style={styles.title}
      />
      <TextField
        isBare
        multiline
        ref={bodyRef}
        name="body"
        label={t('ideas.kinds.note')}
        placeholder={t('ideas.editor.bodyPlaceholder')}
        maxLength={MAX_BODY_LENGTH}
        style={styles.body}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  title: { paddingTop: 7, paddingBottom: 7 },
  body: { minHeight: 216, paddingTop: 4 },
});
