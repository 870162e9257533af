import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { DeskPhone } from './desk-phone';
import type { DeskPhoneAction, DeskPhoneFields } from './desk-phone-state';

const fieldSchema = z.string().trim();
const fieldsSchema = z.object({
  sipUsername: fieldSchema,
  password: fieldSchema,
  dialledNumber: fieldSchema,
});

/** Each route responds with the phone's state. */
export function registerDeskPhoneControls(app: FastifyInstance, deskPhone: DeskPhone): void {
  const actions: Record<DeskPhoneAction, (fields: DeskPhoneFields) => Promise<void> | void> = {
    register: (fields) => deskPhone.registerAccount(fields),
    dial: (fields) => deskPhone.dialNumber(fields),
    'press-star': () => deskPhone.pressStarKey(),
    'hang-up': () => deskPhone.hangUp(),
  };
  app.get('/desk-phone', () => deskPhone.getState());
  for (const [name, runAction] of Object.entries(actions)) {
    app.post(`/desk-phone/${name}`, async (request) => {
      await runAction(fieldsSchema.parse(request.body));
      return deskPhone.getState();
    });
  }
  app.addHook('onClose', () => deskPhone.stop());
}
