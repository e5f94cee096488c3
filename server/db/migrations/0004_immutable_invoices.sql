CREATE FUNCTION reject_issued_invoice_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % would change an issued invoice', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'check_violation', CONSTRAINT = 'issued_invoice_is_immutable';
END
$$;
--> statement-breakpoint
-- Only the payment state and the reminder marker may change, and a credit note may be added once.
CREATE TRIGGER invoices_reject_update BEFORE UPDATE ON invoices FOR EACH ROW
WHEN (
  OLD.state <> 'draft' AND (
    to_jsonb(NEW) - '{state,paid_cents,last_reminder,credit_note}'::text[]
      <> to_jsonb(OLD) - '{state,paid_cents,last_reminder,credit_note}'::text[]
    OR (OLD.credit_note IS NOT NULL AND NEW.credit_note IS DISTINCT FROM OLD.credit_note)
  )
)
EXECUTE FUNCTION reject_issued_invoice_change();
--> statement-breakpoint
CREATE TRIGGER invoices_reject_delete BEFORE DELETE ON invoices FOR EACH ROW
WHEN (OLD.state <> 'draft') EXECUTE FUNCTION reject_issued_invoice_change();
--> statement-breakpoint
CREATE TRIGGER invoice_documents_reject_change BEFORE UPDATE OR DELETE ON invoice_documents
FOR EACH ROW EXECUTE FUNCTION reject_issued_invoice_change();
