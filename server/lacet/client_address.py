from ipaddress import IPv6Address, ip_address, ip_network

from flask import request

# An IPv6 subscriber controls at least a whole /64.
IPV6_PREFIX_LENGTH = 64


def get_client_network() -> str:
    """Return what identifies the client in a per-IP rate limit."""
    remote_address = request.remote_addr or ""
    try:
        address = ip_address(remote_address)
    except ValueError:
        # A Unix socket has no IP address.
        return remote_address
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)
