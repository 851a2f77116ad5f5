import type { ChatMessage } from '@fsf/contract/chat';
import { AI_REMINDER } from '@fsf/lore/master';
import { memo, Suspense } from 'react';

import { useReport } from '../../data/reports';
import { FactChip } from '../../ui/fact-chip';
import { ReportButton } from '../../ui/report-button';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { WhyLink } from '../../ui/why-link';
import { describeCitation } from './describe-citation';
import { MasterTurn } from './master-turn';
import { PlanLink } from './plan-link';

export const MasterReply = memo(function MasterReply({
  id,
  message,
}: {
  id: string;
  message: ChatMessage;
}) {
  const report = useReport('chatMessage', id);
  const { text, citations = [], hasAiReminder } = message;
  const room = citations.find((citation) => citation.fact === 'room');
  const facts = citations.filter((citation) => citation.fact !== 'room').map(describeCitation);
  const explanation = {
    title: 'Why does the master say this?',
    summary: 'The words are an AI’s. The facts behind them are calculated, as in your tools.',
    points: facts.flatMap(({ points }) => points),
  };

  return (
    <Stack role="article" aria-label="The master’s reply">
      <MasterTurn>
        <Text selectable variant="reading">
          {text}
        </Text>
        {facts.length > 0 && (
          <Row gap="sm" wrap>
            {facts.map(({ label }) => (
              <FactChip key={label} label={label} />
            ))}
          </Row>
        )}
        <Suspense>{room && <PlanLink room={room} />}</Suspense>
        {hasAiReminder && <Text variant="note">{AI_REMINDER}</Text>}
        <Row justify={facts.length > 0 ? 'space-between' : 'flex-end'}>
          {facts.length > 0 && <WhyLink explanation={explanation} />}
          <ReportButton {...report} />
        </Row>
      </MasterTurn>
    </Stack>
  );
});
