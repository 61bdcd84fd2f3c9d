from ironline.jobs.publisher import BrokerUnavailableError


class RecordingJobPublisher:
    def __init__(self):
        self.job_ids = []
        self.is_available = True

    def publish(self, job_id):
        if not self.is_available:
            raise BrokerUnavailableError(f"cannot publish job_id {job_id}")
        self.job_ids.append(job_id)
