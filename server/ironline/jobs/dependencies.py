from typing import Annotated

from fastapi import Depends

from ironline.dependencies import create_state_getter
from ironline.jobs.publisher import JobPublisher

JobPublisherDep = Annotated[JobPublisher, Depends(create_state_getter("job_publisher"))]
