/** The radio driver's stand-in, over dev/servers/radio.js. `getStatus` returns a RadioStatus. */
export function createSimulatedRadio({
  serverUrl,
  getStatus = () => 'on',
  isInRange = () => true,
  onOpenSettings,
}) {
  function openChannel({ serviceUuid, onPacket }) {
    let socket = null;
    let isClosed = false;

    const isReachable = () => !isClosed && getStatus() === 'on' && isInRange();

    function connectSocket() {
      socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/${serviceUuid}`);
      socket.binaryType = 'arraybuffer';
      socket.onmessage = ({ data }) => isReachable() && onPacket(new Uint8Array(data));
      return new Promise((resolve) => {
        socket.onopen = resolve;
        socket.onerror = resolve;
      });
    }

    return {
      async maintainLinks() {
        if (isReachable() && (!socket || socket.readyState === WebSocket.CLOSED)) {
          await connectSocket();
        }
        return getStatus();
      },
      async broadcast(packets) {
        if (isReachable() && socket?.readyState === WebSocket.OPEN) {
          packets.forEach((packet) => socket.send(packet));
        }
      },
      close() {
        isClosed = true;
        socket?.close();
      },
    };
  }

  return {
    openChannel,
    requestPermission: async () => {},
    openSettings: async () => onOpenSettings(),
  };
}
