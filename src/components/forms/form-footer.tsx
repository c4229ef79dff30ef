import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

interface FormFooterProps {
  label: string;
  errorMessage: string | null;
  isSaving: boolean;
  onSave(): void;
}

export function FormFooter({ label, errorMessage, isSaving, onSave }: FormFooterProps) {
  return (
    <>
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <Button label={label} isLoading={isSaving} onPress={onSave} />
    </>
  );
}
