"""A jointed figure, as landmarks for rule tests and as pictures for the real pose model."""
