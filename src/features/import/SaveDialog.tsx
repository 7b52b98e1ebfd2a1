import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

/** A choice that the user makes before a draft is saved. */
export type SaveQuestion = { title: string; message: string; answers: ButtonProps[] };

export function SaveDialog({ question, onDismiss }: { question: SaveQuestion; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={question.title} message={question.message} onDismiss={onDismiss}>
      {question.answers.map((answer, index) => (
        <Button key={index} variant="secondary" {...answer} />
      ))}
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </Dialog>
  );
}
