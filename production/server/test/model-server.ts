import { LLMock } from '@copilotkit/aimock';

import { startHttpServer } from './http-server';

interface OutputSchema {
  properties: { subject?: object; sections: { required: string[] } };
}

/** The members of either protocol's request body that the tests read. */
interface ModelRequest {
  max_tokens: number;
  system?: { text: string }[];
  messages: { role: string; content: string | { type: string; text?: string }[] }[];
  output_config?: { format: { schema: OutputSchema } };
  response_format?: { json_schema: { schema: OutputSchema } };
}

export const CHAT_REPLY = 'Face south-east at your desk.';

export function getOutputSchema(request: ModelRequest | undefined): OutputSchema | undefined {
  return request?.output_config?.format.schema ?? request?.response_format?.json_schema.schema;
}

/** aimock, behind a proxy that records each body as sent: aimock accepts invalid requests. */
export async function startModelServer() {
  const mock = new LLMock({ host: '127.0.0.1', port: 0, enableMisbehavior: true });
  const mockUrl = await mock.start();
  const requests: ModelRequest[] = [];

  const proxy = await startHttpServer(async (request, body, response) => {
    requests.push(JSON.parse(body.toString()));
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(mockUrl + request.url, {
      method: 'POST',
      headers,
      body: String(body),
    });
    response.writeHead(reply.status, headers).end(await reply.text());
  });

  /** Fills the latest request's schema, or answers in plain text if it has none. */
  function composeAnswer(subject = 'visible'): string {
    const schema = getOutputSchema(requests.at(-1));
    if (!schema) return CHAT_REPLY;
    const texts = schema.properties.sections.required.map((key) => [key, `Text of ${key}.`]);
    return JSON.stringify({
      subject: schema.properties.subject && subject,
      sections: Object.fromEntries(texts),
    });
  }

  function setAnswer(answer: Parameters<LLMock['on']>[1], options?: Parameters<LLMock['on']>[2]) {
    requests.length = 0;
    mock.clearFixtures().on({}, answer, options);
  }

  return {
    requests,
    composeAnswer,
    setAnswer,
    setValidAnswer: () => setAnswer(() => ({ content: composeAnswer() })),
    getSettings: (protocol: 'anthropic' | 'openai') => ({
      AI_PROTOCOL: protocol,
      AI_BASE_URL: `${proxy.url}/v1`,
      AI_MODEL: protocol === 'anthropic' ? 'claude-sonnet-4-5' : 'local-model',
      AI_PROVIDER_NAME: 'Example AI',
      AI_API_KEY: 'test-key',
    }),
    async close() {
      await Promise.all([proxy.close(), mock.stop()]);
    },
  };
}
