from ironline.auth.router import router as auth_router
from ironline.health.router import router as health_router
from ironline.stats.router import router as stats_router
from ironline.sync.router import router as sync_router

ROUTERS = [
    auth_router,
    health_router,
    stats_router,
    sync_router,
]
