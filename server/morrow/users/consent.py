from datetime import datetime

from morrow.rendering.scheduling import cancel_rendering
from morrow.users.models import User

# Increment it whenever the text of the app's consent sheet changes in substance.
CONSENT_TEXT_VERSION = 1


def grant_consent(user: User, now: datetime) -> None:
    consent = user.consent
    if consent.ai_portrait_granted and consent.version == CONSENT_TEXT_VERSION:
        return
    consent.ai_portrait_granted = True
    consent.granted_at = now
    consent.revoked_at = None
    consent.version = CONSENT_TEXT_VERSION


def revoke_consent(user: User, now: datetime) -> None:
    """Turn portraits off and stop queued rendering. The caller holds the lock of `user`."""
    if not user.consent.ai_portrait_granted:
        return
    user.consent.ai_portrait_granted = False
    user.consent.revoked_at = now
    cancel_rendering(user)
