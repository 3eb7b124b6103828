"""Read by gunicorn at start. Set the address with `--bind` and the processes with `--workers`."""

# An event stream stays open, and would occupy a whole synchronous worker.
worker_class = "gevent"
worker_connections = 2000
# Longer than a reverse proxy's usual idle timeout of 60 s, so that the proxy closes first.
keepalive = 75
# Event streams never end by themselves, so a restart always waits this long. Clients reconnect.
graceful_timeout = 10
# Its default path is shared by every instance that the same user runs.
control_socket_disable = True
