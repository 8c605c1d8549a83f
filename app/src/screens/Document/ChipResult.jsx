import { useState } from 'react';
import Card from '@/components/Card';
import FieldRow from '@/components/FieldRow';
import Message from '@/components/Message';
import Notice from '@/components/Notice';
import { dateOf, isExpired } from '@/features/Documents/status';
import { useLocale } from '@/features/Settings/useLocale';

const LOOKS = {
  passed: { kind: 'good', icon: 'checkmark' },
  failed: { kind: 'error', icon: 'close' },
  unsupported: { kind: 'warning', icon: 'help' },
};
const SHOWN = ['surname', 'givenNames', 'documentNumber', 'birthDate', 'expiryDate'];

export default function ChipResult({ document, reason, keptEarlier }) {
  const { t } = useLocale();
  const [today] = useState(() => dateOf(Date.now()));
  const { chipAuth } = document;
  const warnings = [
    chipAuth !== 'passed' && (keptEarlier ? 'keptEarlier' : 'notUsable'),
    isExpired(document, today) && 'expired',
  ].filter(Boolean);
  return (
    <>
      <Message
        announce
        {...LOOKS[chipAuth]}
        title={t(`enrolment.results.${chipAuth}`)}
        text={t(`enrolment.reasons.${reason}`)}
      />
      {warnings.map((name) => (
        <Notice key={name} kind="warning" text={t(`enrolment.warnings.${name}`)} />
      ))}
      <Card>
        {SHOWN.filter((name) => document[name]).map((name) => (
          <FieldRow
            key={name}
            verbatim
            label={t(`enrolment.fields.${name}`)}
            value={document[name]}
          />
        ))}
      </Card>
    </>
  );
}
