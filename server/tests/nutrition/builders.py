def build_adjustment_request(**fields):
    return {
        "date": "2026-06-28",
        "sex": "m",
        "goal": "maintain",
        "baseKcal": 2500,
        "weeklyRateKg": 0,
    } | fields


def request_adjustment(client, **fields):
    """Start a food adjustment job and return its state."""
    return client.post("/food-adjustments", json=build_adjustment_request(**fields)).json()
