from typing import Annotated

from fastapi import Depends, Request

from ironline.jobs.publisher import JobPublisher


def get_job_publisher(request: Request) -> JobPublisher:
    publisher: JobPublisher = request.app.state.job_publisher
    return publisher


JobPublisherDep = Annotated[JobPublisher, Depends(get_job_publisher)]
