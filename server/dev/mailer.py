from dev.state import get_stand_in_state


class PrintingMailer:
    def send_sign_in_code(self, email: str, code: str) -> None:
        get_stand_in_state().store_sign_in_code(email, code)
        print(f"Sign-in code for {email}: {code}", flush=True)
