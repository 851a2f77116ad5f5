import { spreadInputsSchema } from '@fsf/contract/readings';
import { mentionsSelfHarm } from '@fsf/lore/care/self-harm';
import type { Spread } from '@fsf/lore/spreads';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useEntitlements } from '../../data/entitlements';
import { useIsOnline } from '../../data/network';
import { Button } from '../../ui/button';
import { CharacterDisc } from '../../ui/character-disc';
import { FormField } from '../../ui/form-field';
import { LockIcon } from '../../ui/icons';
import { Landscape } from '../../ui/landscape';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Reading } from '../../ui/reading';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TermButton } from '../../ui/term-button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RADII } from '../../ui/theme';
import { UnconfirmedPurchasesNotice } from '../../ui/unconfirmed-purchases-notice';
import { CrisisSheet } from './crisis-sheet';

function DrawAction({ productId, onDraw }: { productId: string; onDraw: () => void }) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { getAccess, isRefreshing, refresh } = useEntitlements();

  switch (getAccess(productId)) {
    case 'unconfirmed':
      return <UnconfirmedPurchasesNotice isRefreshing={isRefreshing} onRetry={refresh} />;
    case 'locked':
      return (
        <Button
          label="Unlock this spread"
          icon={LockIcon}
          onPress={() => router.push({ pathname: '/paywall', params: { productId } })}
        />
      );
    case 'unlocked':
      return isOnline ? (
        <Button label="Draw the cards" onPress={onDraw} />
      ) : (
        <Notice
          kind="offline"
          title="A spread needs a connection"
          text="Your question is kept until you are back online."
        />
      );
  }
}

type Props = {
  spread: Spread;
  initialQuestion: string;
  onQuestionChange: (question: string) => void;
  onDraw: (question: string) => void;
};

export function QuestionStep({ spread, initialQuestion, onQuestionChange, onDraw }: Props) {
  const [isCrisisHelpOpen, setIsCrisisHelpOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(spreadInputsSchema),
    defaultValues: { question: initialQuestion },
  });
  const submitQuestion = handleSubmit(({ question = '' }) => {
    if (mentionsSelfHarm(question)) setIsCrisisHelpOpen(true);
    else onDraw(question);
  });

  return (
    <Screen
      header={
        <NavBar title={spread.topic} right={<TermButton term="spread" />} fallbackHref="/oracle" />
      }
      footer={<DrawAction productId={spread.productId} onDraw={() => void submitQuestion()} />}
    >
      <Landscape
        number={spread.coverCardNumber}
        cropTop={228}
        cropHeight={150}
        style={{ borderRadius: RADII.panel }}
      />
      <Text variant="title">{spread.title}</Text>
      <Reading>{spread.description}</Reading>
      <FormField control={control} name="question">
        {(field) => (
          <TextField
            {...field}
            label="Your question (optional)"
            placeholder={spread.sampleQuestion}
            multiline
            onChange={(question) => {
              field.onChange(question);
              onQuestionChange(question);
            }}
          />
        )}
      </FormField>
      <Section title="The positions">
        <Panel isFlush>
          {spread.positions.map(({ key, name, chinese, subject }, index) => (
            <ListRow
              key={key}
              title={name}
              subtitle={`Shows ${subject}`}
              leading={<CharacterDisc character={chinese} color="earth" />}
              hasDivider={index > 0}
            />
          ))}
        </Panel>
      </Section>
      <CrisisSheet isOpen={isCrisisHelpOpen} onClose={() => setIsCrisisHelpOpen(false)} />
    </Screen>
  );
}
