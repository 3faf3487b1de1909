import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmDialog,
  Row,
  Screen,
  StepProgress,
  Stack,
  Text,
} from '../../../components';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../theme';
import { LAST_STEP_INDEX, STEPS } from '../steps';
import useWizard from '../useWizard';
import BasicsStep from './steps/BasicsStep';
import DescriptionStep from './steps/DescriptionStep';
import EntryStep from './steps/EntryStep';
import ScheduleStep from './steps/ScheduleStep';
import VisibilityStep from './steps/VisibilityStep';

const STEP_COMPONENTS = {
  basics: BasicsStep,
  description: DescriptionStep,
  schedule: ScheduleStep,
  entry: EntryStep,
  visibility: VisibilityStep,
};

const WizardFooter = ({ wizard }) => {
  const { t } = useTranslation();
  const { stepIndex, isPublished, runningSubmission } = wizard;
  const finishAction = isPublished
    ? { label: t('editor.saveChanges'), onPress: wizard.saveForm }
    : { label: t('events.actions.publish'), onPress: wizard.publishForm };
  const mainAction =
    stepIndex === LAST_STEP_INDEX
      ? { ...finishAction, isLoading: runningSubmission?.shouldPublish === !isPublished }
      : { label: t('common.actions.next'), onPress: wizard.openNextStep };

  return (
    <Row align="stretch">
      {wizard.openPreviousStep && (
        <Button
          variant="secondary"
          label={t('common.actions.back')}
          disabled={Boolean(runningSubmission)}
          onPress={wizard.openPreviousStep}
          style={styles.backButton}
        />
      )}
      <Button {...mainAction} disabled={Boolean(runningSubmission)} style={styles.mainButton} />
    </Row>
  );
};

const Wizard = ({ inheritsPassword = false, ...wizardOptions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wizard = useWizard(wizardOptions);
  const { form, savedEvent, isPublished, stepIndex, guard, conflict, runningSubmission } = wizard;
  const step = STEPS[stepIndex];
  const StepContent = STEP_COMPONENTS[step.name];
  const { errors, isDirty } = form.formState;
  const invalidSteps = STEPS.filter(({ fieldNames }) => fieldNames.some((name) => errors[name]));
  const invalidStepNames = invalidSteps.map(({ name }) => t(`editor.steps.${name}`));
  const stepCounter = t('editor.stepCounter', { step: stepIndex + 1, total: STEPS.length });
  const saveLabel = isPublished ? t('common.actions.save') : t('editor.saveDraft');

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        scrollRef={wizard.scrollRef}
        leading="close"
        onBack={() => guard.requestExit(navigation.goBack)}
        title={wizardOptions.event ? t('events.actions.edit') : t('editor.newEvent')}
        actions={
          <Button
            variant="text"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            label={saveLabel}
            isLoading={runningSubmission?.shouldPublish === false}
            disabled={Boolean(runningSubmission)}
            onPress={wizard.saveForm}
          />
        }
        toolbar={
          <StepProgress stepCount={STEPS.length} currentStep={stepIndex + 1} label={stepCounter} />
        }
        footer={<WizardFooter wizard={wizard} />}
      >
        <Stack gap="xxs" style={styles.heading}>
          <Text variant="caption" color="textSecondary">
            {stepCounter}
          </Text>
          <Text role="heading" variant="title">
            {t(`editor.steps.${step.name}`)}
          </Text>
        </Stack>
        {invalidSteps.some((invalidStep) => invalidStep !== step) && (
          <Banner
            tone="error"
            message={t('editor.invalidSteps', { steps: invalidStepNames.join(' · ') })}
          />
        )}
        <StepContent
          lockedFields={savedEvent?.lockedFields ?? []}
          hasPassword={savedEvent?.hasPassword ?? inheritsPassword}
          isPublished={isPublished}
          isBlank={!savedEvent && !wizardOptions.origin && !isDirty}
          onOpenStep={wizard.openStep}
        />
      </Screen>
      <ConfirmDialog
        isVisible={guard.isAsking}
        icon="content-save-alert-outline"
        title={t('editor.unsaved.title')}
        message={t('editor.unsaved.message')}
        confirmLabel={saveLabel}
        alternativeAction={{
          label: t('editor.unsaved.discard'),
          variant: 'danger',
          onPress: guard.confirmExit,
        }}
        cancelLabel={t('editor.unsaved.keepEditing')}
        onConfirm={wizard.saveForm}
        onClose={guard.cancelExit}
      />
      <ConfirmDialog
        isVisible={conflict.isVisible}
        icon="account-sync-outline"
        title={t('editor.conflict.title')}
        message={t('editor.conflict.message')}
        confirmLabel={t('editor.conflict.overwrite')}
        alternativeAction={{
          label: t('editor.conflict.discard'),
          variant: 'danger',
          onPress: conflict.onDiscard,
        }}
        cancelLabel={t('editor.unsaved.keepEditing')}
        onConfirm={conflict.onOverwrite}
        onClose={conflict.onClose}
      />
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  backButton: { flex: 1 },
  mainButton: { flex: 2 },
});

export default Wizard;
