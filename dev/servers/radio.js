// Stands in for Bluetooth: passes each packet to the other sockets on the same service UUID.
import http from 'node:http';
import { WebSocketServer } from 'ws';
import { MAX_PACKET_BYTES } from '../../common/radioLimits';
import { listen } from '../backend/listen';
import { RADIO_PORT } from '../party/radioPort';

export default {
  port: RADIO_PORT,
  start(context) {
    const server = http.createServer((request, response) => response.writeHead(426).end());
    const socketServer = new WebSocketServer({ server, maxPayload: MAX_PACKET_BYTES });
    const pathsBySocket = new WeakMap();
    socketServer.on('connection', (socket, { url }) => {
      pathsBySocket.set(socket, url);
      socket.on('error', console.warn);
      socket.on('message', (packet) => {
        for (const client of socketServer.clients) {
          if (client !== socket && pathsBySocket.get(client) === url) {
            client.send(packet);
          }
        }
      });
    });
    return listen(server, context);
  },
};
