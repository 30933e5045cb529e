from django.db import migrations

CREATE_TRIGGER = """
CREATE FUNCTION reject_consent_record_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = 'Consent records are append-only.';
END $$;

CREATE TRIGGER consent_records_are_append_only BEFORE UPDATE ON privacy_consentrecord
FOR EACH ROW EXECUTE FUNCTION reject_consent_record_update();
"""

DROP_TRIGGER = "DROP FUNCTION reject_consent_record_update CASCADE;"


class Migration(migrations.Migration):
    dependencies = [("privacy", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGER, DROP_TRIGGER)]
