-- Adds one sender's envelopes to a mailbox, all or none, and updates the usage counters.
-- The caller holds the mailbox's row lock. An envelope that is already stored is not added again.
-- first_sequence is null unless every envelope is new.
--
-- server_msg_ids are hashes of the input alone. An id that changed once the envelope was
-- acknowledged would let any sender poll for whether the recipient is online.
CREATE FUNCTION store_envelopes(
    mailbox_id text,
    sender_address text,
    is_remote_sender boolean,
    envelope_ids text[],
    kinds text[],
    ciphertexts bytea[],
    worker_id uuid,
    max_envelopes bigint,
    max_bytes bigint,
    max_envelopes_per_sender bigint,
    max_bytes_per_sender bigint,
    OUT error_code text,
    OUT server_msg_ids uuid[],
    OUT first_sequence bigint
) LANGUAGE plpgsql AS $$
DECLARE
    new_indexes int[] := '{}';
    added_count int := 0;
    added_bytes bigint := 0;
    sender_total record;
    updated_mailbox record;
BEGIN
    FOR i IN 1 .. cardinality(envelope_ids) LOOP
        server_msg_ids[i] := left(encode(sha256(
            convert_to(concat(mailbox_id, sender_address, ' ', envelope_ids[i], kinds[i]), 'UTF8')
            || ciphertexts[i]
        ), 'hex'), 32);
        PERFORM FROM envelope
        WHERE recipient_id = mailbox_id AND id = envelope_ids[i] AND sender = sender_address;
        IF NOT FOUND THEN
            new_indexes := new_indexes || i;
            added_count := added_count + 1;
            added_bytes := added_bytes + length(ciphertexts[i]);
        END IF;
    END LOOP;

    SELECT envelope_count, byte_count INTO sender_total FROM sender_usage
    WHERE recipient_id = mailbox_id AND sender = sender_address;

    UPDATE mailbox SET
        last_sequence = last_sequence + added_count,
        envelope_count = envelope_count + added_count,
        byte_count = byte_count + added_bytes,
        remote_envelope_count = remote_envelope_count + added_count * is_remote_sender::int,
        remote_byte_count = remote_byte_count + added_bytes * is_remote_sender::int
    WHERE account_id = mailbox_id AND (added_count = 0 OR (
        coalesce(sender_total.envelope_count, 0) + added_count <= max_envelopes_per_sender
        AND coalesce(sender_total.byte_count, 0) + added_bytes <= max_bytes_per_sender
        AND envelope_count + added_count <= max_envelopes
        AND byte_count + added_bytes <= max_bytes
        AND (NOT is_remote_sender OR (
            remote_envelope_count + added_count <= max_envelopes / 2
            AND remote_byte_count + added_bytes <= max_bytes / 2
        ))
    ))
    RETURNING last_sequence - added_count AS previous_sequence, socket_worker_id
    INTO updated_mailbox;
    IF NOT FOUND THEN
        error_code := 'mailbox_full';
        RETURN;
    END IF;

    INSERT INTO sender_usage (recipient_id, sender, envelope_count, byte_count)
    VALUES (mailbox_id, sender_address, added_count, added_bytes)
    ON CONFLICT (recipient_id, sender) DO UPDATE SET
        envelope_count = sender_usage.envelope_count + added_count,
        byte_count = sender_usage.byte_count + added_bytes;

    INSERT INTO envelope (
        recipient_id, sequence, server_msg_id, id, sender, is_remote, kind, ciphertext, received_at
    )
    SELECT
        mailbox_id, updated_mailbox.previous_sequence + number, server_msg_ids[i], envelope_ids[i],
        sender_address, is_remote_sender, kinds[i], ciphertexts[i], now()
    FROM unnest(new_indexes) WITH ORDINALITY AS new_envelope (i, number);

    IF added_count = cardinality(envelope_ids) THEN
        first_sequence := updated_mailbox.previous_sequence + 1;
    END IF;

    -- The calling worker tells its own sockets directly. Another worker needs no read for a single
    -- new envelope that fits, as a JSON MailboxEntry, within the payload limit of 8000 bytes.
    IF updated_mailbox.socket_worker_id <> worker_id THEN
        PERFORM pg_notify('waxwing_events', concat(
            'mailbox_changed ', mailbox_id, ' ',
            CASE WHEN cardinality(envelope_ids) = 1 AND added_bytes BETWEEN 1 AND 3500 THEN
                json_build_array(
                    first_sequence, server_msg_ids[1], envelope_ids[1], sender_address, kinds[1],
                    encode(ciphertexts[1], 'hex'), now()
                )
            END
        ));
    END IF;
END
$$
