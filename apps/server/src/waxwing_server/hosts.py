"""Server hosts: the wire form, the forms that people paste, and federation list matching."""

import re
from collections.abc import Iterable
from ipaddress import IPv4Address

import idna

MAX_HOSTNAME_LENGTH = 253
MAX_PORT = 65535
HTTPS_PORT = 443

_LABEL = r"[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?"
_HOST_PATTERN = re.compile(
    rf"(?P<hostname>{_LABEL}(?:\.{_LABEL})*)(?::(?P<port>[1-9][0-9]{{0,4}}))?"
)
# Resolvers read a name that ends in a number, such as 2130706433 or 0x7f.1, as an IPv4 address.
_NUMERIC_LABEL_PATTERN = re.compile(r"[0-9]+|0x[0-9a-f]*")
_SCHEME_PATTERN = re.compile(r"^(?:https?://|waxwing://(?:contact|join)/)", re.IGNORECASE)


class InvalidHostError(ValueError):
    """The text does not name a host."""

    def __init__(self, text: str) -> None:
        super().__init__(f"{text!r} is not a valid host")


def is_valid_host(host: str) -> bool:
    """Returns whether `host` is in wire form, which has exactly one spelling per server."""
    match = _HOST_PATTERN.fullmatch(host)
    if match is None:
        return False
    hostname, port = match["hostname"], match["port"]
    if len(hostname) > MAX_HOSTNAME_LENGTH:
        return False
    if port is not None and (int(port) > MAX_PORT or int(port) == HTTPS_PORT):
        return False
    if _NUMERIC_LABEL_PATTERN.fullmatch(hostname.rpartition(".")[2]):
        return is_loopback_host(hostname)
    return True


def normalize_host(text: str) -> str:
    """Returns the wire form of a pasted host, URL, link, user address or `*.` pattern."""
    authority = re.split(r"[/\\?#]", _SCHEME_PATTERN.sub("", text.strip()), maxsplit=1)[0]
    hostname, separator, port = authority.rpartition("@")[2].partition(":")
    hostname = hostname.removeprefix("*").strip(".")
    try:
        hostname = idna.encode(hostname, uts46=True).decode("ascii")
    except UnicodeError as error:
        raise InvalidHostError(text) from error
    host = hostname if port == str(HTTPS_PORT) else f"{hostname}{separator}{port}"
    if not is_valid_host(host):
        raise InvalidHostError(text)
    return host


def is_loopback_host(host: str) -> bool:
    """Returns whether `host`, with or without a port, is a loopback host (RFC 6761)."""
    hostname = host.partition(":")[0]
    if hostname == "localhost" or hostname.endswith(".localhost"):
        return True
    try:
        return IPv4Address(hostname).is_loopback
    except ValueError:
        return False


def get_base_url(host: str, *, allow_insecure_loopback: bool) -> str:
    """Returns the URL of the server at `host`, without a trailing slash."""
    scheme = "http" if allow_insecure_loopback and is_loopback_host(host) else "https"
    return f"{scheme}://{host}"


def matches_allowlist(host: str, entries: Iterable[str]) -> bool:
    """Returns whether an entry names exactly the domain of `host`."""
    return not _list_matching_entries(host, include_parent_domains=False).isdisjoint(entries)


def matches_blocklist(host: str, entries: Iterable[str]) -> bool:
    """Returns whether an entry names the domain of `host` or one of its parent domains."""
    return not _list_matching_entries(host, include_parent_domains=True).isdisjoint(entries)


def _list_matching_entries(host: str, *, include_parent_domains: bool) -> set[str]:
    """Returns every entry that would match `host`. An entry without a port matches any port."""
    hostname, separator, port = host.partition(":")
    domains = {hostname}
    if include_parent_domains:
        labels = hostname.split(".")
        domains.update(".".join(labels[index:]) for index in range(1, len(labels)))
    return domains | {f"{domain}{separator}{port}" for domain in domains}
