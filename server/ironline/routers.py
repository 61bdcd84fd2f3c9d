from ironline.account.router import router as account_router
from ironline.auth.router import router as auth_router
from ironline.cities.router import router as cities_router
from ironline.crews.router import router as crews_router
from ironline.export.router import router as export_router
from ironline.feed.router import router as feed_router
from ironline.form_checks.router import router as form_checks_router
from ironline.health.router import router as health_router
from ironline.jobs.router import router as jobs_router
from ironline.moderation.router import router as moderation_router
from ironline.nutrition.router import router as nutrition_router
from ironline.oauth.router import router as oauth_router
from ironline.partners.router import router as partners_router
from ironline.password_reset.router import router as password_reset_router
from ironline.photos.router import router as photos_router
from ironline.realtime.router import router as realtime_router
from ironline.stats.router import router as stats_router
from ironline.sync.router import router as sync_router

ROUTERS = [
    account_router,
    auth_router,
    cities_router,
    crews_router,
    export_router,
    feed_router,
    form_checks_router,
    health_router,
    jobs_router,
    moderation_router,
    nutrition_router,
    oauth_router,
    partners_router,
    password_reset_router,
    photos_router,
    realtime_router,
    stats_router,
    sync_router,
]
