-- Marks a listing that was active until its owner was revoked or suspended, so that the owner can restore it.
ALTER TABLE listing
  ADD was_auto_archived boolean NOT NULL DEFAULT false,
  ADD CHECK (status = 'archived' OR NOT was_auto_archived);
CREATE INDEX ON listing (owner_id) WHERE was_auto_archived;
