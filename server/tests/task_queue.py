from celery import current_app


class RecordingTaskQueue:
    """Replaces the broker: records published tasks, and runs them when a test asks."""

    def __init__(self):
        self.messages = []

    def publish_task(self, name, args=None, kwargs=None, **options):
        self.messages.append({"name": name, "args": args or (), "kwargs": kwargs or {}, **options})

    def run_next_task(self):
        """Run the task with the highest priority (0), ignoring any countdown."""
        message = min(self.messages, key=lambda candidate: candidate.get("priority") or 0)
        self.messages.remove(message)
        current_app.tasks[message["name"]](*message["args"], **message["kwargs"])

    def run_all_tasks(self):
        while self.messages:
            self.run_next_task()
