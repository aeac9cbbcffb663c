from cryptography.hazmat.primitives.asymmetric import ec
from jwt.utils import base64url_decode

from waxwing_server.push.encryption import encrypt_payload


def test_body_matches_the_example_in_rfc_8291():
    private_value = int.from_bytes(base64url_decode("yfWPiYE-n46HLnH0KqZOF1fJJU3MYrct3AELtAQ-oRw"))

    body = encrypt_payload(
        b"When I grow up, I want to be a watermelon",
        receiver_public_key=base64url_decode(
            "BCVxsr7N_eNgVRqvHtD0zTZsEc6-VV-JvLexhqUzORcx"
            "aOzi6-AYWXvTBHm4bjyPjs7Vd8pZGH6SRpkNtoIAiw4"
        ),
        auth_secret=base64url_decode("BTBZMqHH6r4Tts7J_aSIgg"),
        sender_key=ec.derive_private_key(private_value, ec.SECP256R1()),
        salt=base64url_decode("DGv6ra1nlYgDCS1FRnbzlw"),
    )

    assert body == base64url_decode(
        "DGv6ra1nlYgDCS1FRnbzlwAAEABBBP4z9KsN6nGRTbVYI_c7VJSPQTBtkgcy27ml"
        "mlMoZIIgDll6e3vCYLocInmYWAmS6TlzAC8wEqKK6PBru3jl7A_yl95bQpu6cVPT"
        "pK4Mqgkf1CXztLVBSt2Ks3oZwbuwXPXLWyouBWLVWGNWQexSgSxsj_Qulcy4a-fN"
    )
