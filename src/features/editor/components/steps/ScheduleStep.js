import { useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, FormChoice, FormDateTimeField, FormTextField } from '../../../../components';
import { EVENT_CONSTRAINTS, FIELD_RULES } from '../../fieldRules';
import { changeTimeZone, getDefaultCheckIn, moveSchedule } from '../../schedule';
import { createTimeZoneOption, listTimeZoneOptions } from '../../timeZones';
import useSetValues from '../../useSetValues';

const ScheduleStep = ({ lockedFields, isPublished }) => {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext();
  const setValues = useSetValues();
  const [startAt, checkInOpensAt, timeZone, isOnsite, recurrence] = useWatch({
    name: ['startAt', 'checkInOpensAt', 'timeZone', 'isOnsite', 'recurrence'],
  });
  // The full list is slow to build, and most organizers keep their own zone.
  const [hasOpenedTimeZones, setHasOpenedTimeZones] = useState(false);
  const timeZoneOptions = useMemo(
    () =>
      hasOpenedTimeZones
        ? listTimeZoneOptions(timeZone, startAt)
        : [createTimeZoneOption(timeZone, startAt)],
    [hasOpenedTimeZones, timeZone, startAt],
  );
  const isRecurrenceLocked = lockedFields.includes('recurrence');
  const recurrenceHint = recurrence === 'none' ? undefined : t('editor.hints.recurrence');

  return (
    <>
      {isPublished && (
        <Banner tone="neutral" icon="bell-outline" message={t('editor.hints.rescheduling')} />
      )}
      <FormDateTimeField
        control={control}
        name="startAt"
        label={t('editor.fields.startAt')}
        timeZone={timeZone}
        onChange={(value) => setValues(moveSchedule(getValues(), value))}
      />
      <FormDateTimeField
        control={control}
        name="endAt"
        label={t('editor.fields.endAt')}
        timeZone={timeZone}
        minimumDate={startAt}
      />
      <FormDateTimeField
        control={control}
        name="checkInOpensAt"
        label={t('editor.fields.checkInOpensAt')}
        value={checkInOpensAt ?? getDefaultCheckIn(startAt)}
        hint={t('editor.hints.checkIn')}
        timeZone={timeZone}
        isClearable={Boolean(checkInOpensAt)}
      />
      <FormChoice
        control={control}
        name="timeZone"
        variant="select"
        isSearchable
        icon="earth"
        label={t('editor.fields.timeZone')}
        options={timeZoneOptions}
        onOpen={() => setHasOpenedTimeZones(true)}
        onChange={(value) => setValues(changeTimeZone(getValues(), value))}
      />
      <FormChoice
        control={control}
        name="isOnsite"
        variant="segmented"
        label={t('editor.fields.isOnsite')}
        options={[
          { value: false, label: t('events.detail.online') },
          { value: true, label: t('events.detail.onsite') },
        ]}
      />
      {isOnsite && (
        <FormTextField
          control={control}
          name="venue"
          rules={FIELD_RULES.venue}
          icon="map-marker-outline"
          label={t('editor.fields.venue')}
          placeholder={t('editor.placeholders.venue')}
        />
      )}
      <FormChoice
        control={control}
        name="recurrence"
        variant="segmented"
        label={t('editor.fields.recurrence')}
        hint={isRecurrenceLocked ? t('editor.fieldErrors.locked_by_series') : recurrenceHint}
        disabled={isRecurrenceLocked}
        options={EVENT_CONSTRAINTS.recurrence.enum.map((value) => ({
          value,
          label: t(`editor.recurrences.${value}`),
        }))}
      />
    </>
  );
};

export default ScheduleStep;
