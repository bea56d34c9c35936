import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import DateField from '../../components/form/DateField';
import Field from '../../components/form/Field';
import NoteField from '../../components/form/NoteField';
import PhotoField from '../../components/photos/PhotoField';
import ReminderField from '../../components/reminders/ReminderField';
import FormScreen from '../../components/screen/FormScreen';
import { findById } from '../../domain/collections';
import { MAX_DOCUMENT_PHOTOS } from '../../domain/limits';
import { useEditor } from '../../forms/useEditor';
import { useAppStore } from '../../hooks/useAppStore';
import { useRecordId } from '../../hooks/useRecordId';
import { createDocumentSchema, getNewDocumentValues } from './documentForm';
import DocumentTitleFields from './DocumentTitleFields';
import RenewalNotice from './RenewalNotice';
import { useRenewalMenu } from './useRenewalMenu';

export default function DocumentEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const openRenewalMenu = useRenewalMenu();
  const documentId = useRecordId(route.params?.documentId);
  const [{ data }] = useState(store.getState);
  const [isReplacingPhotos, setIsReplacingPhotos] = useState(false);
  const document = findById(data.documents, documentId);
  const editor = useEditor({
    schema: createDocumentSchema(t),
    defaultValues: document ?? getNewDocumentValues(data, t),
    onSave: (values) => store.actions.saveDocument({ id: documentId, ...values }),
  });
  const [photoFileNames, isRenewal] = useWatch({
    control: editor.form.control,
    name: ['photoFileNames', 'isRenewal'],
  });

  function deleteDocument() {
    const confirmation = {
      title: t('common.deleteTitle', { name: document.title }),
      message: t('documents.deleteMessage'),
      confirmLabel: t('documents.delete'),
    };
    editor.deleteAndClose(confirmation, () => store.actions.deleteDocument({ documentId }));
  }

  const startRenewal = () =>
    openRenewalMenu(document, (draftValues) => navigation.setParams({ draftValues }));

  const photoField = (
    <Field label={t('documents.photos', { used: photoFileNames.length, max: MAX_DOCUMENT_PHOTOS })}>
      <PhotoField maxCount={MAX_DOCUMENT_PHOTOS} />
    </Field>
  );

  return (
    <FormScreen
      title={document ? t('documents.edit') : t('documents.new')}
      editor={editor}
      deleteAction={document && { label: t('documents.delete'), onPress: deleteDocument }}
    >
      {isRenewal && (
        <RenewalNotice
          oldFileNames={document.photoFileNames}
          onReplacePhotos={() => setIsReplacingPhotos(true)}
        />
      )}
      {isReplacingPhotos && photoField}
      {document && !isRenewal && (
        <Button
          variant="tonal"
          size="compact"
          icon="refresh"
          label={t('documents.renew')}
          onPress={startRenewal}
        />
      )}
      <DocumentTitleFields />
      <Columns>
        <DateField name="issueDate" label={t('documents.issueDate')} isOptional />
        <DateField name="expiryDate" label={t('documents.expiryDate')} />
      </Columns>
      <ReminderField dateName="expiryDate" />
      <NoteField placeholder={t('documents.noteExample')} />
      {!isReplacingPhotos && photoField}
    </FormScreen>
  );
}
