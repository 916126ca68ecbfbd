import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TrashIcon } from './icons';

interface Props {
  title: string;
  text: string;
  onDelete(): unknown;
  onClose(): void;
}

export function DeleteDialog({ title, text, onDelete, onClose }: Props) {
  const { t } = useTranslation();
  function confirm() {
    onClose();
    onDelete();
  }
  return (
    <Dialog title={title} text={text} onCancel={onClose}>
      <Button kind="danger" icon={TrashIcon} label={t('common.delete')} onPress={confirm} />
    </Dialog>
  );
}
