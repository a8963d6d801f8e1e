"""Removal of personal data and secrets from text that is about to be logged."""

import logging
import re

PLACEHOLDER = "[redacted]"

SENSITIVE_PATTERNS = {
    # PostgreSQL quotes the values of the failing row, which can span lines, in these fields.
    "database_detail": r"(?s:^(?:DETAIL|CONTEXT): .*?(?=^\[SQL: |\n\n|\Z))",
    "email_address": r"[\w.!#$%&*+^~-]{1,64}(?:@|%40)[\w-]{1,63}(?:\.[\w-]{1,63})*\.[a-zA-Z][\w-]+",
    "bearer_token": r"(?i:bearer) [\w.~+/=-]{16,}",
    "json_web_token": r"\beyJ[\w.-]+",
    "opaque_token": r"[\w:-]{60,}",
    "base64_data": r"[A-Za-z0-9+/]{80,}=*",
    "bytes_literal": r"""\bb(?:'(?:[^'\\\n]|\\.)*'|"(?:[^"\\\n]|\\.)*")""",
    # The look-behind keeps fractions, UUID parts and the column numbers of a stack.
    "sign_in_code": r"(?<![\w.:-])\d{6}(?![\w-])",
}
SENSITIVE_TEXT = re.compile("|".join(SENSITIVE_PATTERNS.values()), re.MULTILINE)


def redact_text(text: str) -> str:
    return SENSITIVE_TEXT.sub(PLACEHOLDER, text)


class RedactingFormatter(logging.Formatter):
    """Redacts the whole record, so that a library's message or traceback leaks nothing."""

    def format(self, record: logging.LogRecord) -> str:
        return redact_text(super().format(record))
