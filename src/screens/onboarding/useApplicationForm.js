import {
  DOCUMENT_TYPES_BY_STEP,
  listIncompleteSteps,
  ONBOARDING_STEPS,
} from '@dawnstall/domain/onboarding';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { submitOnboarding, updateApplication } from '../../api/onboarding';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { removeLocalImages } from '../../store/localImages';
import { useBusiness, useSessionStore } from '../../store/session';
import {
  createInitialValues,
  createStepSchema,
  isLocalImage,
} from './applicationValues';

export const FORM_STEPS = [...ONBOARDING_STEPS, 'review'];

/** One form holds every step, so going back loses nothing. Submitting it saves the current step. */
export function useApplicationForm(application, rejectedSteps) {
  const navigation = useNavigation();
  const business = useBusiness();
  const user = useSessionStore(state => state.user);
  const requestId = useRecordId();
  const incompleteSteps = listIncompleteSteps(application);
  const needsVisit = name =>
    name === 'review' ||
    incompleteSteps.includes(name) ||
    rejectedSteps.includes(name);
  const [step, setStep] = useState(() => FORM_STEPS.find(needsVisit));
  const [savedValues, setSavedValues] = useState(() =>
    createInitialValues(application, { business, user }),
  );
  const form = useForm({
    initialValues: savedValues,
    schema: values => createStepSchema(step, values),
    onSubmit: step === 'review' ? submitApplication : saveStep,
  });

  function hasUnsavedChanges(name) {
    return (
      !isEqual(form.values[name], savedValues[name]) ||
      DOCUMENT_TYPES_BY_STEP[name].some(type =>
        isLocalImage(form.values.documents[type]),
      )
    );
  }

  function openStep(name) {
    form.setTouched({}, false);
    setStep(name);
  }

  async function saveStep(parsedValues) {
    if (parsedValues[step]) {
      await updateApplication(business.id, {
        answers: { [step]: parsedValues[step] },
      });
      setSavedValues({ ...savedValues, [step]: form.values[step] });
    }
    // A correction to a complete application skips the steps that need no change.
    openStep(
      FORM_STEPS.slice(FORM_STEPS.indexOf(step) + 1).find(
        name =>
          incompleteSteps.length > 0 ||
          needsVisit(name) ||
          hasUnsavedChanges(name),
      ),
    );
  }

  async function submitApplication() {
    await submitOnboarding(requestId);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const removeUnsavedImages = useEffectEvent(() => {
    removeLocalImages(
      Object.values(form.values.documents)
        .filter(isLocalImage)
        .map(image => image.id),
    );
  });
  useEffect(() => () => removeUnsavedImages(), []);
  useDiscardGuard(ONBOARDING_STEPS.some(hasUnsavedChanges));

  return { form, step, openStep, incompleteSteps };
}
