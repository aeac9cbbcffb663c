# Build from the repository root: docker build --file deploy/Dockerfile --tag waxwing-server .
FROM python:3.11-slim-bookworm AS build
ENV PIP_NO_CACHE_DIR=1
WORKDIR /build
COPY apps/server/requirements.lock ./
RUN python -m venv /opt/waxwing/venv \
    && /opt/waxwing/venv/bin/pip install --requirement requirements.lock
COPY apps/server/pyproject.toml ./
COPY apps/server/src ./src
RUN /opt/waxwing/venv/bin/pip install --no-deps .

FROM python:3.11-slim-bookworm
RUN useradd --uid 10001 --no-create-home --shell /usr/sbin/nologin waxwing
COPY --from=build /opt/waxwing/venv /opt/waxwing/venv
COPY LICENSE THIRD_PARTY_NOTICES.md /opt/waxwing/
ENV PATH="/opt/waxwing/venv/bin:$PATH"
USER 10001
EXPOSE 8000
HEALTHCHECK --start-period=30s \
    CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"]
ENTRYPOINT ["waxwing-server"]
CMD ["serve", "--bind", "0.0.0.0", "--port", "8000", "--workers", "2"]
