"""Loopback servers that stand in for a service that is down, hung or restarting."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Thread

from sqlalchemy import make_url

LOOPBACK_HOST = "127.0.0.1"

# A host and a port, or the path of a Unix socket.
SocketAddress = tuple[str, int] | str


def find_unused_port() -> int:
    with open_silent_server() as port:
        return port


@contextmanager
def open_silent_server() -> Iterator[int]:
    """Yield a port that accepts connections and never answers."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        yield listener.getsockname()[1]


class TcpProxy:
    """Forwards `port` to `target`. Stopping it looks to clients as if `target` had crashed."""

    def __init__(self, target: SocketAddress) -> None:
        self.port = 0
        self._target = target
        self._sockets: list[socket.socket] = []

    def start(self) -> None:
        listener = socket.create_server((LOOPBACK_HOST, self.port))
        self.port = listener.getsockname()[1]
        self._sockets.append(listener)
        Thread(target=self._accept_connections, args=(listener,), daemon=True).start()

    def stop(self) -> None:
        while self._sockets:
            # shutdown() fails on a socket whose peer has already disconnected.
            with self._sockets.pop(0) as open_socket, suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)

    def _accept_connections(self, listener: socket.socket) -> None:
        # stop() ends the loop by closing the listener.
        with suppress(OSError):
            while True:
                client, _ = listener.accept()
                server = self._connect_to_target()
                self._sockets += [client, server]
                for endpoints in ((client, server), (server, client)):
                    Thread(target=_forward_bytes, args=endpoints, daemon=True).start()

    def _connect_to_target(self) -> socket.socket:
        if isinstance(self._target, tuple):
            return socket.create_connection(self._target)
        server = socket.socket(socket.AF_UNIX)
        server.connect(self._target)
        return server


@contextmanager
def run_proxy(target: SocketAddress) -> Iterator[TcpProxy]:
    proxy = TcpProxy(target)
    proxy.start()
    yield proxy
    proxy.stop()


def replace_port(url: str, loopback_port: int) -> str:
    redirected_url = make_url(url).set(host=LOOPBACK_HOST, port=loopback_port, query={})
    return redirected_url.render_as_string(hide_password=False)


def _forward_bytes(source: socket.socket, destination: socket.socket) -> None:
    # TcpProxy.stop() ends the loop by closing both sockets.
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
