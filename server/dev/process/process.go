// Package process runs the production binary on loopback, for the benchmark and the fault run.
package process

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"github.com/samber/lo"

	"foyer/dev/fixture"
)

// Server is one instance. It can be started again after Kill, on the same address.
type Server struct {
	Address string
	// Environment can be extended before Start.
	Environment []string
	LogPath     string

	binaryPath string
	command    *exec.Cmd
}

// BuildBinary compiles cmd/foyer into directory and returns its path.
func BuildBinary(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "foyer")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "foyer/cmd/foyer").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/foyer: %w: %s", err, output)
	}
	return binaryPath, nil
}

// NewServer configures an instance on a free port. It accepts the tokens of a fixture.Factory.
func NewServer(binaryPath, databaseURL, storageURL string) *Server {
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	defer listener.Close()
	address := listener.Addr().String()
	settings := fixture.CreateSettings("https://foyer.test")
	return &Server{
		Address:    address,
		LogPath:    binaryPath + "-" + address + ".log",
		binaryPath: binaryPath,
		Environment: []string{
			"HTTP_ADDR=" + address, "TRUSTED_PROXIES=127.0.0.1", "DATABASE_URL=" + databaseURL, "STORAGE_URL=" + storageURL,
			"JWT_SECRET=" + settings.JWTSecret, "PUBLIC_URL=" + settings.PublicURL,
		},
	}
}

// Start returns once the instance is ready.
func (s *Server) Start(ctx context.Context) error {
	logFile, err := os.OpenFile(s.LogPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	s.command = exec.CommandContext(ctx, s.binaryPath, "serve")
	s.command.Env, s.command.Stderr = s.Environment, logFile
	if err := s.command.Start(); err != nil {
		return err
	}
	if _, _, isReady := lo.WaitFor(func(int) bool { return s.isReady() }, 30*time.Second, 20*time.Millisecond); !isReady {
		return fmt.Errorf("server on %s is not ready; see %s", s.Address, s.LogPath)
	}
	return nil
}

// Kill ends the process without a graceful shutdown.
func (s *Server) Kill() {
	// Both errors only say that the process has ended.
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}

// GetProcessID returns the id of the running process.
func (s *Server) GetProcessID() int {
	return s.command.Process.Pid
}

func (s *Server) isReady() bool {
	response, err := http.Get("http://" + s.Address + "/readyz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}
