"""Pose estimation and measurements. Imports neither FastAPI nor the database."""
