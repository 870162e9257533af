import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { KNOWN_PHRASES } from './answer-speech';
import type { FakeAmazon } from './fake-amazon';
import { synthesizeWavFile } from './speech-samples';

const availabilitySchema = z.object({ isUnavailable: z.boolean() });
const speechQuerySchema = z.object({ phrase: z.enum(KNOWN_PHRASES) });

/** The routes behind the Alexa section of the preview's panel. */
export function registerAmazonControls(app: FastifyInstance, { alexa, tokens }: FakeAmazon): void {
  app.get('/alexa', () => ({ isUnavailable: alexa.isUnavailable, phrases: KNOWN_PHRASES }));

  app.patch('/alexa', ({ body }, reply) => {
    alexa.isUnavailable = availabilitySchema.parse(body).isUnavailable;
    return reply.code(204).send();
  });

  app.delete('/alexa/grants', (_request, reply) => {
    tokens.revokeAllGrants();
    return reply.code(204).send();
  });

  app.get('/alexa/speech', async ({ query }, reply) => {
    const { phrase } = speechQuerySchema.parse(query);
    return reply.type('audio/wav').send(await synthesizeWavFile(phrase));
  });
}
