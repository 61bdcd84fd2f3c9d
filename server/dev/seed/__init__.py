"""Demo data for development and screenshots."""
