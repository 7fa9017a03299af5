import re


class FakeMailer:
    def __init__(self):
        self.bodies = {}

    def send_mail(self, *, recipient, subject, body):
        self.bodies[recipient] = body

    def get_code(self, recipient):
        return re.search(r"\d{6}", self.bodies[recipient]).group()


class FakeTaskQueue:
    def __init__(self):
        self.attempt_ids = []

    def enqueue_analysis(self, attempt_id):
        self.attempt_ids.append(attempt_id)
