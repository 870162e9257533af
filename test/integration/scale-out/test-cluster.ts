import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { TestSocket } from '@all-one/test-support/test-socket';
import { TestUser } from '@all-one/test-support/test-user';

/** Starts two server processes on one database, and one media server that reports to each. */
export async function startTestCluster() {
  const server = await startTestServer();
  const otherProcess = await server.startProcess();
  const mediaServers = [
    await startTestMediaServer(server),
    await startTestMediaServer(server, { SERVER_URL: otherProcess.url }),
  ];

  return {
    server,
    mediaUrls: mediaServers.map(({ config }) => config.MEDIA_PUBLIC_URL),

    /** Returns the same device, with its socket and its requests on the second process. */
    async moveToOtherProcess(user: TestUser) {
      const { accessToken, refreshToken } = user;
      await user.socket.close();
      const session = { user: await user.callApi('GET', '/v1/me'), accessToken, refreshToken };
      const socket = await TestSocket.connect(otherProcess.url, accessToken);
      return new TestUser(server, session, socket, otherProcess.url);
    },

    /** Replaces the server's random choice of a media server. Nobody may be in the room yet. */
    async assignRoom(roomId: string, conversationId: string, mediaUrl: string) {
      await server.queryRows(
        `INSERT INTO rooms (id, conversation_id, media_server_id)
        SELECT $1, $2, id FROM media_servers WHERE url = $3
        ON CONFLICT (id) DO UPDATE SET media_server_id = excluded.media_server_id`,
        [roomId, conversationId, mediaUrl],
      );
    },

    async stop() {
      for (const mediaServer of mediaServers) await mediaServer.stop();
      await otherProcess.stop();
      await server.stop();
    },
  };
}
