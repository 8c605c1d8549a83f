import { useEffect, useReducer, useRef, useState } from 'react';
import { View } from 'react-native';
import Button from '@/components/Button';
import ErrorNotice from '@/components/ErrorNotice';
import Frame from '@/components/Frame';
import StepBar from '@/components/StepBar';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import { useEnrolment } from '@/features/Enrolment/useEnrolment';
import { useLocale } from '@/features/Settings/useLocale';
import ChipResult from './ChipResult';
import ReadProgress from './ReadProgress';
import SpecimenReader from './SpecimenReader';

const STAGES = ['details', 'reading', 'result'];

export default function AddDocument({ navigation }) {
  const { t } = useLocale();
  const enrolment = useEnrolment();
  const [inputs] = useState(() => new Map());
  const stage = enrolment.result ? 'result' : enrolment.busy ? 'reading' : 'details';

  // The fields end the page. Bring them into view once they are filled in, or need correcting.
  const scroller = useRef(null);
  const [reveals, revealFields] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (stage === 'details' && reveals) scroller.current.scrollToEnd({ animated: false });
    else scroller.current.scrollTo({ y: 0, animated: false });
  }, [stage, reveals]);

  const focus = (name) => inputs.get(name)?.focus();
  function submit() {
    focus(enrolment.submit());
    revealFields();
  }
  function fill(printed) {
    enrolment.type(printed);
    revealFields();
  }
  const field = (name, next) => ({
    ref: (input) => void inputs.set(name, input),
    label: t(`enrolment.fields.${name}`),
    hint: t(`enrolment.hints.${name}`),
    error: enrolment.problems[name] && t(`enrolment.problems.${enrolment.problems[name]}`),
    value: enrolment.typed[name],
    onChangeText: (text) => enrolment.type({ [name]: text }),
    autoComplete: 'off',
    enterKeyHint: next ? 'next' : 'go',
    onSubmitEditing: next ? () => focus(next) : submit,
  });

  const footers = {
    details: (
      <>
        <ErrorNotice error={enrolment.error} />
        <Button icon="radio-outline" label={t('enrolment.read')} onPress={submit} />
      </>
    ),
    reading: <Button kind="secondary" label={t('common.cancel')} onPress={enrolment.cancel} />,
    result: <Button label={t('common.done')} onPress={() => navigation.goBack()} />,
  };

  return (
    <Frame title={t('enrolment.title')} footer={footers[stage]} scrollProps={{ ref: scroller }}>
      <StepBar
        steps={STAGES.map((name) => t(`enrolment.stages.${name}`))}
        current={STAGES.indexOf(stage)}
      />
      {/* Hidden, not removed: the specimen has to stay on the reader during the read. */}
      <View className="gap-4" style={stage !== 'details' && { display: 'none' }}>
        <SpecimenReader onFill={fill} />
        <Text tone="muted">{t('enrolment.intro')}</Text>
        <TextField {...field('documentNumber', 'birthDate')} autoCapitalize="characters" />
        <TextField {...field('birthDate', 'expiryDate')} keyboardType="numbers-and-punctuation" />
        <TextField {...field('expiryDate')} keyboardType="numbers-and-punctuation" />
      </View>
      {stage === 'reading' && <ReadProgress progress={enrolment.progress} />}
      {stage === 'result' && <ChipResult {...enrolment.result} />}
    </Frame>
  );
}
