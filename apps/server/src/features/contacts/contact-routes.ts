import {
  addContactRequestSchema,
  contactListSchema,
  contactSchema,
  userParamsSchema,
} from '@all-one/protocol';
import type { App } from '../../infrastructure/http/create-app';
import type { ServerContext } from '../../infrastructure/server-context';
import { blockUser, unblockUser } from './block-service';
import { getContactList } from './contact-repository';
import { addContact, addContactByNumber, removeContact } from './contact-service';

export function registerContactRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const userRouteOptions = { schema: { params: userParamsSchema } };

  app.get('/v1/contacts', { schema: { response: { 200: contactListSchema } } }, ({ caller }) =>
    getContactList(database, caller.userId),
  );

  app.post(
    '/v1/contacts',
    { schema: { body: addContactRequestSchema, response: { 200: contactSchema } } },
    ({ caller, body }) => addContactByNumber(context, caller.userId, body.phoneNumber),
  );

  app.put('/v1/contacts/:userId', userRouteOptions, async ({ caller, params }, reply) => {
    await addContact(database, {
      ownerId: caller.userId,
      contactId: params.userId,
      isAddedByNumber: false,
    });
    return reply.code(204).send();
  });

  app.delete('/v1/contacts/:userId', userRouteOptions, async ({ caller, params }, reply) => {
    await removeContact(database, caller.userId, params.userId);
    return reply.code(204).send();
  });

  app.put('/v1/blocks/:userId', userRouteOptions, async ({ caller, params }, reply) => {
    await blockUser(database, caller.userId, params.userId);
    return reply.code(204).send();
  });

  app.delete('/v1/blocks/:userId', userRouteOptions, async ({ caller, params }, reply) => {
    await unblockUser(database, caller.userId, params.userId);
    return reply.code(204).send();
  });
}
