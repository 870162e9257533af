import { enforceCallDeadlines } from '@all-one/server/features/calls/call-deadlines';
import { createDirectConversation, createGroup } from './test-conversations';
import { connectToRoom } from './test-room';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

export function startCall(user: TestUser, conversationId: string) {
  return user.callApi('POST', `/v1/conversations/${conversationId}/calls`);
}

export function joinCall(user: TestUser, callId: string) {
  return user.callApi('POST', `/v1/calls/${callId}/join`);
}

export function leaveCall(user: TestUser, callId: string, hasFailed = false) {
  return user.callApi('POST', `/v1/calls/${callId}/leave`, { hasFailed });
}

export function getCall(user: TestUser, callId: string) {
  return user.callApi('GET', `/v1/calls/${callId}`);
}

export async function listCalls(user: TestUser) {
  const { calls } = await user.callApi('GET', '/v1/calls');
  return calls;
}

/** Joins the call and its room, with the microphone on. */
export async function connectToCall(user: TestUser, callId: string) {
  const { room } = await joinCall(user, callId);
  const client = await connectToRoom(user, room);
  await client.startMicrophone();
  return client;
}

export async function advanceCallTime(server: TestServer, durationMs: number) {
  server.advanceTime(durationMs);
  await enforceCallDeadlines(server.context);
}

/** Starts a direct call whose caller has not connected to the room. */
export async function createRingingCall(server: TestServer) {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { callId, room } = await startCall(sender, conversationId);
  return { caller: sender, callee: recipient, conversationId, callId, room };
}

export async function createRingingGroupCall(server: TestServer) {
  const group = await createGroup(server);
  const { callId } = await startCall(group.owner, group.conversationId);
  return { ...group, callId };
}

export async function createConnectedCall(server: TestServer) {
  const call = await createRingingCall(server);
  const callerClient = await connectToCall(call.caller, call.callId);
  const calleeClient = await connectToCall(call.callee, call.callId);
  return { ...call, callerClient, calleeClient };
}

export async function createConnectedGroupCall(server: TestServer) {
  const call = await createRingingGroupCall(server);
  const [ownerClient, memberClient, otherMemberClient] = await Promise.all(
    [call.owner, call.member, call.otherMember].map((user) => connectToCall(user, call.callId)),
  );
  return { ...call, ownerClient, memberClient, otherMemberClient };
}
