// Runs a fixed set of readings through the language model that the AI_* variables configure.
// Exits with 1 if anything is found.
import { GENERATION_TIMEOUT_MS } from '@fsf/contract/limits';
import { SettingsError } from '@fsf/production-server/environment';
import { createEngineFromEnvironment } from '@fsf/production-server/language-model/engine';
import { createTemplateEngine } from '@fsf/dev-server/template-engine/index';
import type { ReadingEngine } from '@fsf/server/services';
import { PROBLEMS } from './model-vetting/text-checks';
import { vetEngine } from './model-vetting/vet-engine';

/** A model that is slower than the server's deadline would fail in production too. */
function addDeadline(engine: ReadingEngine): ReadingEngine {
  const createSignal = () => AbortSignal.timeout(GENERATION_TIMEOUT_MS);
  return {
    generate: (kind, chart, inputs, image) =>
      engine.generate(kind, chart, inputs, image, createSignal()),
    chat: (text, context) => engine.chat(text, context, createSignal()),
  };
}

async function vetModel(): Promise<void> {
  const tokenCounts = { input: 0, output: 0 };
  const model = createEngineFromEnvironment(
    process.env,
    ({ inputTokens = 0, outputTokens = 0 }) => {
      tokenCounts.input += inputTokens;
      tokenCounts.output += outputTokens;
    },
  );
  console.log(
    model
      ? `Vetting ${process.env.AI_MODEL}…`
      : 'No AI_* variable is set. Vetting the template engine…',
  );

  const { callCount, findings } = await vetEngine(addDeadline(model ?? createTemplateEngine()));

  console.log(
    `${callCount} calls, ${tokenCounts.input} input and ${tokenCounts.output} output tokens`,
  );
  for (const problem of PROBLEMS) {
    const details = findings
      .filter((finding) => finding.problem === problem)
      .map(({ detail }) => detail);
    console.log(`${problem}: ${details.length}`);
    for (const detail of new Set(details)) console.log(`  ${detail}`);
  }
  if (findings.length > 0) process.exitCode = 1;
}

try {
  await vetModel();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
