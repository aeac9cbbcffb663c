from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from waxwing_server.hosts import (
    InvalidHostError,
    get_base_url,
    is_valid_host,
    matches_allowlist,
    matches_blocklist,
    normalize_host,
)


@pytest.mark.parametrize(
    "host",
    ["chat.example", "chat.example:8443", "xn--bcher-kva.example", "localhost:80", "127.0.0.1:81"],
)
def test_wire_form_is_valid(host):
    assert is_valid_host(host)


@pytest.mark.parametrize(
    "host",
    [
        "",
        "Chat.example",
        "chat.example.",
        "chat.example\n",
        "chat..example",
        "-chat.example",
        "chat_room.example",
        "bücher.example",
        "chat.example/path",
        "chat.example:",
        "chat.example:0",
        "chat.example:443",
        "chat.example:08443",
        "chat.example:65536",
        "192.0.2.1",
        "2130706433",
        "127.0.0.0x1",
        "[::1]",
        "a" * 64 + ".example",
        "a." * 124 + "example",
    ],
)
def test_any_other_spelling_is_invalid(host):
    assert not is_valid_host(host)


@pytest.mark.parametrize(
    "text",
    [
        "Chat.Example",
        "  chat.example \n",
        "chat.example.",
        "chat.example/",
        "chat.example:443",
        "HTTPS://chat.example:443/about?from=a@other.example#top",
        "http://chat.example",
        "*.chat.example",
        "abcde@chat.example",
        "waxwing://contact/abcdefghijklmnopqrstuvwxyz@chat.example",
        "waxwing://join/chat.example?contact=abcde@other.example",
        "chat\N{IDEOGRAPHIC FULL STOP}example",
    ],
)
def test_pasted_text_is_normalized_to_one_host(text):
    assert normalize_host(text) == "chat.example"


def test_normalization_keeps_a_port_other_than_443():
    assert normalize_host("https://chat.example:8443/") == "chat.example:8443"


def test_normalization_encodes_other_scripts_with_idna():
    assert normalize_host("Bücher.example") == "xn--bcher-kva.example"


@pytest.mark.parametrize(
    "text", ["", "*", "two words", "ftp://chat.example", "chat.example:x", "a\0b", "\ud800"]
)
def test_normalization_refuses_text_without_a_host(text):
    with pytest.raises(InvalidHostError):
        normalize_host(text)


@given(st.text() | st.text("aZ09.-:/@*ü "))
def test_normalization_returns_a_valid_fixed_point_or_refuses(text):
    with suppress(InvalidHostError):
        host = normalize_host(text)
        assert is_valid_host(host)
        assert normalize_host(host) == host


@pytest.mark.parametrize(
    ("host", "allow_insecure_loopback", "expected"),
    [
        ("localhost:8000", True, "http://localhost:8000"),
        ("localhost:8000", False, "https://localhost:8000"),
        ("localhost.example", True, "https://localhost.example"),
    ],
)
def test_base_url_is_http_only_for_permitted_loopback(host, allow_insecure_loopback, expected):
    assert get_base_url(host, allow_insecure_loopback=allow_insecure_loopback) == expected


@pytest.mark.parametrize(
    ("host", "entries", "expected"),
    [
        ("chat.example", ["chat.example"], True),
        ("chat.example:8443", ["chat.example"], True),
        ("chat.example:8443", ["chat.example:8443"], True),
        ("chat.example", ["chat.example:8443"], False),
        ("eu.chat.example", ["chat.example"], False),
        ("chat.example", [], False),
    ],
)
def test_allowlist_matches_the_exact_domain(host, entries, expected):
    assert matches_allowlist(host, entries) is expected


@pytest.mark.parametrize(
    ("host", "entries", "expected"),
    [
        ("chat.example", ["chat.example"], True),
        ("a.b.chat.example:8443", ["chat.example"], True),
        ("eu.chat.example:8443", ["chat.example:8443"], True),
        ("eu.chat.example", ["chat.example:8443"], False),
        ("mychat.example", ["chat.example"], False),
        ("chat.example", ["eu.chat.example"], False),
    ],
)
def test_blocklist_matches_the_domain_and_its_subdomains(host, entries, expected):
    assert matches_blocklist(host, entries) is expected
