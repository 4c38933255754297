import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { noticeAudienceValues, noticeTypeValues } from '@/api/generated/schema';
import type { Notice, UpdateNoticeRequest } from '@/api/types';
import {
  Banner,
  Card,
  ChipField,
  DraftScreen,
  Field,
  FormTextField,
  goBack,
  ProgressBar,
  SegmentedControl,
  SubmitButton,
  SwitchRow,
} from '@/components';
import { TimeRangeFields } from '@/features/calendar/TimeRangeFields';
import { showToast } from '@/hooks/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';
import { useSubmit } from '@/hooks/useSubmit';

import { NOTICE_TYPE_APPEARANCES } from './appearance';
import { AttachmentFields } from './AttachmentFields';
import { BuildingsField } from './BuildingsField';
import { noticeLimits, noticeSchema, toNoticeRequest, type NoticeValues } from './noticeForm';
import { ScheduleFields } from './ScheduleFields';
import { useAttachmentUpload } from './useAttachmentUpload';

type NoticeEditorProps = {
  building: MemberBuilding;
  /** The notice that is edited. Omit it for a new one. */
  notice?: Notice;
  createDefaults(): NoticeValues;
  saveNotice(request: UpdateNoticeRequest, values: NoticeValues): Promise<Notice>;
};

export function NoticeEditor({
  building,
  notice,
  createDefaults,
  saveNotice,
}: NoticeEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftForm({
    key: notice ? `notice:${notice.id}` : `newNotice:${building.id}`,
    schema: noticeSchema,
    createDefaults,
  });
  const { form } = draft;
  const { uploadAttachments, progress } = useAttachmentUpload();
  const isPublished = notice?.scheduled === false;
  const isAppointment = useWatch({ control: form.control, name: 'type' }) === 'appointment';
  const isScheduled = useWatch({ control: form.control, name: 'publishedAt' }) !== null;
  const publicationAction = isScheduled ? 'schedule' : 'publish';
  const action = isPublished ? 'save' : publicationAction;

  const submission = useSubmit(form, async (values) => {
    await saveNotice(toNoticeRequest(values, await uploadAttachments(values)), values);
    draft.clearDraft();
    showToast(t(`notices.form.done.${action}`));
    // The user may have left during a long upload.
    if (navigation.isFocused()) {
      goBack();
    }
  });

  const typeOptions = noticeTypeValues.map((value) => ({
    value,
    label: t(`notices.types.${value}`),
    icon: NOTICE_TYPE_APPEARANCES[value].icon,
  }));
  const audienceOptions = noticeAudienceValues.map((value) => ({
    value,
    label: t(`notices.audiences.${value}`),
  }));

  return (
    <DraftScreen
      draft={draft}
      title={t(notice ? 'notices.form.editTitle' : 'notices.form.newTitle')}
      subtitle={building.name}
      footer={
        <>
          {progress !== null && (
            <ProgressBar label={t('documents.uploading')} fraction={progress} />
          )}
          <SubmitButton label={t(`notices.form.actions.${action}`)} submission={submission} />
        </>
      }
    >
      <Card gap="lg">
        <Controller
          control={form.control}
          name="type"
          render={({ field: { value, onChange } }) => (
            <ChipField
              label={t('notices.type')}
              options={typeOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="title"
          label={t('notices.form.title')}
          placeholder={t('notices.form.titlePlaceholder')}
          counterLimit={noticeLimits.title.maxLength}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <FormTextField
          control={form.control}
          name="body"
          label={t('notices.form.body')}
          placeholder={t('notices.form.bodyPlaceholder')}
          counterLimit={noticeLimits.body.maxLength}
          multiline
        />
        {isAppointment && (
          <TimeRangeFields
            control={form.control}
            timeZone={building.timeZone}
            startLabel={t('notices.form.start')}
            endLabel={t('notices.form.end')}
            hint={t('notices.form.timeHint')}
          />
        )}
      </Card>
      <Card>
        <Field label={t('notices.form.audience')}>
          <Controller
            control={form.control}
            name="audience"
            render={({ field: { value, onChange } }) => (
              <SegmentedControl
                label={t('notices.form.audience')}
                options={audienceOptions}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Field>
        {!notice && <BuildingsField form={form} building={building} />}
        <Controller
          control={form.control}
          name="pinned"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon="pin"
              tone="warning"
              title={t('notices.form.pin')}
              subtitle={t('notices.form.pinHint')}
              value={value}
              onChange={onChange}
            />
          )}
        />
        {(!isPublished || isScheduled) && (
          <ScheduleFields form={form} timeZone={building.timeZone} />
        )}
      </Card>
      <AttachmentFields form={form} />
      <Banner
        icon="notifications-outline"
        message={t(`notices.form.notificationHints.${action}`)}
      />
    </DraftScreen>
  );
}
